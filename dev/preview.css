@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone draws no focus ring inside a text field and no permanent scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Tailwind's reset would override the colour that react-native-web sets from placeholderTextColor. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}
