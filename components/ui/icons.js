// Imported one by one, so that only these reach the bundle.
import Archive from "lucide/dist/esm/icons/archive.mjs";
import ArrowLeftRight from "lucide/dist/esm/icons/arrow-left-right.mjs";
import Banknote from "lucide/dist/esm/icons/banknote.mjs";
import Bell from "lucide/dist/esm/icons/bell.mjs";
import Bus from "lucide/dist/esm/icons/bus.mjs";
import Calendar from "lucide/dist/esm/icons/calendar.mjs";
import ChartColumn from "lucide/dist/esm/icons/chart-column.mjs";
import Check from "lucide/dist/esm/icons/check.mjs";
import ChevronDown from "lucide/dist/esm/icons/chevron-down.mjs";
import ChevronLeft from "lucide/dist/esm/icons/chevron-left.mjs";
import ChevronRight from "lucide/dist/esm/icons/chevron-right.mjs";
import CircleCheck from "lucide/dist/esm/icons/circle-check.mjs";
import Clapperboard from "lucide/dist/esm/icons/clapperboard.mjs";
import Clock from "lucide/dist/esm/icons/clock.mjs";
import Copy from "lucide/dist/esm/icons/copy.mjs";
import CreditCard from "lucide/dist/esm/icons/credit-card.mjs";
import Download from "lucide/dist/esm/icons/download.mjs";
import EyeOff from "lucide/dist/esm/icons/eye-off.mjs";
import FileText from "lucide/dist/esm/icons/file-text.mjs";
import Gift from "lucide/dist/esm/icons/gift.mjs";
import HeartPulse from "lucide/dist/esm/icons/heart-pulse.mjs";
import House from "lucide/dist/esm/icons/house.mjs";
import Info from "lucide/dist/esm/icons/info.mjs";
import Landmark from "lucide/dist/esm/icons/landmark.mjs";
import Link from "lucide/dist/esm/icons/link.mjs";
import List from "lucide/dist/esm/icons/list.mjs";
import Lock from "lucide/dist/esm/icons/lock.mjs";
import LogOut from "lucide/dist/esm/icons/log-out.mjs";
import Mail from "lucide/dist/esm/icons/mail.mjs";
import Minus from "lucide/dist/esm/icons/minus.mjs";
import Moon from "lucide/dist/esm/icons/moon.mjs";
import Pencil from "lucide/dist/esm/icons/pencil.mjs";
import PiggyBank from "lucide/dist/esm/icons/piggy-bank.mjs";
import Plane from "lucide/dist/esm/icons/plane.mjs";
import Plus from "lucide/dist/esm/icons/plus.mjs";
import Receipt from "lucide/dist/esm/icons/receipt.mjs";
import RefreshCw from "lucide/dist/esm/icons/refresh-cw.mjs";
import Repeat from "lucide/dist/esm/icons/repeat.mjs";
import Search from "lucide/dist/esm/icons/search.mjs";
import Shapes from "lucide/dist/esm/icons/shapes.mjs";
import ShieldCheck from "lucide/dist/esm/icons/shield-check.mjs";
import ShoppingBag from "lucide/dist/esm/icons/shopping-bag.mjs";
import ShoppingBasket from "lucide/dist/esm/icons/shopping-basket.mjs";
import Smartphone from "lucide/dist/esm/icons/smartphone.mjs";
import Smile from "lucide/dist/esm/icons/face-slightly-smiling.mjs";
import Split from "lucide/dist/esm/icons/split.mjs";
import Store from "lucide/dist/esm/icons/store.mjs";
import Sun from "lucide/dist/esm/icons/sun.mjs";
import Tag from "lucide/dist/esm/icons/tag.mjs";
import Target from "lucide/dist/esm/icons/target.mjs";
import Trash from "lucide/dist/esm/icons/trash.mjs";
import TrendingDown from "lucide/dist/esm/icons/trending-down.mjs";
import TrendingUp from "lucide/dist/esm/icons/trending-up.mjs";
import TriangleAlert from "lucide/dist/esm/icons/triangle-exclamation-point.mjs";
import Undo2 from "lucide/dist/esm/icons/undo-2.mjs";
import Upload from "lucide/dist/esm/icons/upload.mjs";
import User from "lucide/dist/esm/icons/user.mjs";
import Utensils from "lucide/dist/esm/icons/utensils.mjs";
import Wallet from "lucide/dist/esm/icons/wallet.mjs";
import WifiOff from "lucide/dist/esm/icons/wifi-off.mjs";
import X from "lucide/dist/esm/icons/x.mjs";
import Zap from "lucide/dist/esm/icons/zap.mjs";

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
