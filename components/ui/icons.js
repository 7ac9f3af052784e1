// Imported one by one, so that only these reach the bundle.
import Archive from "lucide-react-native/icons/archive";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import Bell from "lucide-react-native/icons/bell";
import Bus from "lucide-react-native/icons/bus";
import Calendar from "lucide-react-native/icons/calendar";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import CreditCard from "lucide-react-native/icons/credit-card";
import Download from "lucide-react-native/icons/download";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileText from "lucide-react-native/icons/file-text";
import Gift from "lucide-react-native/icons/gift";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Info from "lucide-react-native/icons/info";
import Landmark from "lucide-react-native/icons/landmark";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Minus from "lucide-react-native/icons/minus";
import Moon from "lucide-react-native/icons/moon";
import Pencil from "lucide-react-native/icons/pencil";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Plane from "lucide-react-native/icons/plane";
import Plus from "lucide-react-native/icons/plus";
import Receipt from "lucide-react-native/icons/receipt";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Repeat from "lucide-react-native/icons/repeat";
import Search from "lucide-react-native/icons/search";
import Shapes from "lucide-react-native/icons/shapes";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Smartphone from "lucide-react-native/icons/smartphone";
import Smile from "lucide-react-native/icons/smile";
import Split from "lucide-react-native/icons/split";
import Store from "lucide-react-native/icons/store";
import Sun from "lucide-react-native/icons/sun";
import Tag from "lucide-react-native/icons/tag";
import Target from "lucide-react-native/icons/target";
import Trash from "lucide-react-native/icons/trash";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import Upload from "lucide-react-native/icons/upload";
import User from "lucide-react-native/icons/user";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";

export const ICONS = {
  archive: Archive,
  back: ChevronLeft,
  bank: Landmark,
  bell: Bell,
  bills: Receipt,
  bolt: Zap,
  calendar: Calendar,
  card: CreditCard,
  chart: ChartColumn,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  dining: Utensils,
  done: CircleCheck,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  entertainment: Clapperboard,
  falling: TrendingDown,
  file: FileText,
  gift: Gift,
  groceries: ShoppingBasket,
  health: HeartPulse,
  hidden: EyeOff,
  housing: House,
  income: Banknote,
  info: Info,
  link: Link,
  list: List,
  lock: Lock,
  mail: Mail,
  minus: Minus,
  mood: Smile,
  moon: Moon,
  next: ChevronRight,
  offline: WifiOff,
  other: Shapes,
  phone: Smartphone,
  plus: Plus,
  refresh: RefreshCw,
  rising: TrendingUp,
  savings: PiggyBank,
  search: Search,
  shield: ShieldCheck,
  shopping: ShoppingBag,
  signOut: LogOut,
  split: Split,
  store: Store,
  subscriptions: Repeat,
  tag: Tag,
  target: Target,
  today: Sun,
  transfer: ArrowLeftRight,
  transport: Bus,
  trash: Trash,
  travel: Plane,
  undo: Undo2,
  upload: Upload,
  user: User,
  wallet: Wallet,
  warning: TriangleAlert,
};
