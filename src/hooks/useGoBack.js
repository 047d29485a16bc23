import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/Toasts.js';

/** Gives a function that leaves the screen, saying `message` if there is one. */
export function useGoBack() {
  const navigation = useNavigation();
  return (message) => {
    if (message) showToast(message);
    // A slow save can end after its screen was left.
    if (navigation.isFocused()) navigation.goBack();
  };
}
