/** Makes scroll bars and form controls match the theme chosen in Settings. */
export function applyColorScheme(choice) {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
