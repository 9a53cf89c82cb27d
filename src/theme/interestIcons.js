import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Cpu from 'lucide-react-native/icons/cpu';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';

export const INTEREST_ICONS = {
  art: Palette,
  music: Music,
  food: Utensils,
  travel: Plane,
  photography: Camera,
  nature: Leaf,
  pets: PawPrint,
  fitness: Dumbbell,
  science: FlaskConical,
  comedy: Drama,
  gaming: Gamepad2,
  fashion: Shirt,
  beauty: Sparkles,
  books: BookOpen,
  film: Clapperboard,
  dance: Footprints,
  tech: Cpu,
  sports: Volleyball,
  wellness: Flower2,
  crafts: Scissors,
};
