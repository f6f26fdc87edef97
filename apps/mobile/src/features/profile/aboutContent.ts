import EyeOff from 'lucide-react-native/icons/eye-off';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';

export const STORED_DATA = [
  {
    icon: User,
    title: 'Your profile',
    subtitle: 'Name, photo, languages and ratings, which other readers see.',
  },
  {
    icon: EyeOff,
    title: 'Your email or phone number',
    subtitle: 'For signing in and reminders. No other reader sees it.',
  },
  {
    icon: MapPin,
    title: 'Your city and a rough area',
    subtitle: 'About 1 km wide. A meeting pin is erased 30 days after the swap ends.',
  },
  {
    icon: LibraryBig,
    title: 'Your books and posts',
    subtitle: 'Photos are stored without their location or camera details.',
  },
  {
    icon: MessageCircle,
    title: 'Your chats and swaps',
    subtitle: 'Moderators see a copy of anything that is reported.',
  },
  {
    icon: Smartphone,
    title: 'A copy on this phone',
    subtitle: 'Your library and chats, for offline use. Signing out removes it.',
  },
];

export const CREDITS = [
  {
    title: 'Map data',
    subtitle: '© OpenStreetMap contributors, ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'City data',
    subtitle: 'From GeoNames, CC BY 4.0, modified',
    url: 'https://www.geonames.org',
  },
  {
    title: 'CC BY 4.0',
    subtitle: "The city data's licence",
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: 'Book details and covers',
    subtitle: 'From Open Library',
    url: 'https://openlibrary.org',
  },
  {
    title: 'Typefaces',
    subtitle: 'Geist and Space Grotesk, SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
  { title: 'Icons', subtitle: 'Lucide, ISC License', url: 'https://lucide.dev/license' },
];
