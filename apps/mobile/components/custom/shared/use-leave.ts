import { useNavigation } from '@react-navigation/native';

/** Goes back, unless the screen was left already: by a double tap, or while a request ran. */
export function useLeave() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
