import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

export const APPEARANCE_OPTIONS = [
  { preference: 'system', label: 'System', icon: Smartphone },
  { preference: 'light', label: 'Light', icon: Sun },
  { preference: 'dark', label: 'Dark', icon: Moon },
] as const;
