import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { WHOLE_FONTS } from '@/constants/whole-fonts';

/** Loads the fonts, and says when text can be drawn. */
export function useTypefaces() {
  const [loaded, failed] = useFonts({ ...WHOLE_FONTS, ...MaterialIcons.font });
  return loaded || failed !== null;
}
