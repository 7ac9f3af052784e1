// OpenStreetMap tags by category. Any other `shop` is Shopping, and any other tag is left out.
// A brand with several tags takes the first category here, so a supermarket's pumps don't count.
const TAGS = {
  Groceries: `shop/supermarket shop/wholesale shop/greengrocer shop/butcher shop/frozen_food shop/deli
    shop/health_food shop/dairy shop/cheese shop/seafood shop/alcohol shop/wine shop/beverages`,
  Transport: `amenity/fuel amenity/charging_station amenity/parking amenity/car_wash amenity/car_sharing
    amenity/bicycle_rental amenity/vehicle_inspection shop/car shop/car_repair shop/car_parts
    shop/tyres shop/motorcycle shop/motorcycle_repair route/train route/subway route/tram
    route/light_rail route/bus`,
  Dining: `amenity/fast_food amenity/restaurant amenity/cafe amenity/pub amenity/bar amenity/ice_cream
    shop/bakery shop/pastry shop/coffee`,
  Health: `amenity/pharmacy amenity/dentist amenity/doctors amenity/clinic amenity/hospital shop/chemist
    shop/optician shop/hearing_aids shop/medical_supply shop/nutrition_supplements shop/massage
    healthcare/laboratory healthcare/physiotherapist healthcare/sample_collection leisure/fitness_centre`,
  Travel: `tourism/hotel tourism/motel tourism/hostel tourism/caravan_site amenity/car_rental
    shop/travel_agency`,
  Entertainment: `amenity/cinema amenity/casino amenity/karaoke_box tourism/theme_park shop/bookmaker
    shop/lottery shop/ticket shop/video_games leisure/bowling_alley leisure/amusement_arcade
    leisure/trampoline_park leisure/escape_game`,
  Bills: `office/insurance office/telecommunication office/energy_supplier office/water_utility
    shop/telecommunication shop/mobile_phone`,
  Housing: "office/estate_agent office/mortgage shop/storage_rental",
  Other: `shop/hairdresser shop/beauty shop/laundry shop/dry_cleaning shop/money_lender shop/pawnbroker
    shop/funeral_directors shop/copyshop amenity/post_office amenity/veterinary`,
};

const RANKED = [
  ...Object.entries(TAGS).flatMap(([category, tags]) =>
    tags.split(/\s+/).map((tag) => [tag, category]),
  ),
  // After fuel, because most filling stations are also listed as shops.
  ["shop/convenience", "Groceries"],
  ["shop/kiosk", "Groceries"],
];

/** `{ category, rank }` for a tag such as "shop/bakery"; the lower rank wins. */
export function categoryOfTag(tag) {
  const rank = RANKED.findIndex(([known]) => known === tag);
  if (rank >= 0) return { category: RANKED[rank][1], rank };
  return tag.startsWith("shop/") ? { category: "Shopping", rank: RANKED.length } : undefined;
}
