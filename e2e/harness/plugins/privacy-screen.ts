export function privacyScreen() {
  function set(isEnabled: boolean) {
    plugin.isEnabled = isEnabled;
    return { success: true };
  }

  const plugin = {
    name: 'PrivacyScreen',
    /** Whether the app is hidden in the switcher. Each start begins without it. */
    isEnabled: false,
    methods: { enable: () => set(true), disable: () => set(false), isEnabled: () => ({ enabled: plugin.isEnabled }) },
    onKill: () => void set(false),
  };
  return plugin;
}
