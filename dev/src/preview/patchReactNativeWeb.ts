/** Adds the React Native APIs that the app's libraries call and that react-native-web lacks. */
import { BackHandler, TextInput } from 'react-native';

Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// react-native-web logs an error on each subscription. A browser has no hardware back button.
BackHandler.addEventListener = () => ({ remove: () => undefined });
