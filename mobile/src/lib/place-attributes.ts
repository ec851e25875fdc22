import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Baby from 'lucide-react-native/icons/baby';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BedSingle from 'lucide-react-native/icons/bed-single';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Coffee from 'lucide-react-native/icons/coffee';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Fence from 'lucide-react-native/icons/fence';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Tv from 'lucide-react-native/icons/tv';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';

export const PLACE_TYPE_ICONS = {
  apartment: BuildingComplex,
  house: House,
  private_room: BedDouble,
  shared_room: BedSingle,
  hotel_room: ConciergeBell,
  cabin: TentTree,
};

export const AMENITY_ICONS = {
  wifi: Wifi,
  kitchen: CookingPot,
  air_conditioning: Snowflake,
  heating: Heater,
  washer: WashingMachine,
  workspace: Laptop,
  tv: Tv,
  parking: SquareParking,
  lift: ArrowUpDown,
  step_free_access: Accessibility,
  balcony: Fence,
  pool: WavesLadder,
  breakfast: Coffee,
  cot: Baby,
  pets_allowed: PawPrint,
  self_check_in: KeyRound,
};

export type PlaceType = keyof typeof PLACE_TYPE_ICONS;
export type Amenity = keyof typeof AMENITY_ICONS;

export const PLACE_TYPES = Object.keys(PLACE_TYPE_ICONS) as PlaceType[];
export const AMENITIES = Object.keys(AMENITY_ICONS) as Amenity[];
