// What a phone hands to other apps, a browser hands to a new tab or a dialog.
const openTab = async (url) => void window.open(url, '_blank', 'noopener');

export const links = {
  open: openTab,
  openSettings: async () => window.alert("On a phone, this opens the app's page in Settings."),
};

export const maps = {
  directions: ({ lat, lng }) => openTab(`https://maps.apple.com/?daddr=${lat},${lng}`),
  findParking: ({ lat, lng }) => openTab(`https://maps.apple.com/?q=parking&sll=${lat},${lng}`),
};

export const share = {
  text: async ({ title, message }) =>
    navigator.share
      ? navigator.share({ title, text: message }).catch(() => {})
      : window.alert(message),
};

export const haptics = {
  tick: () => navigator.vibrate?.(10),
  success: () => navigator.vibrate?.([10, 60, 10]),
};

export const location = {
  approximate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(undefined),
      ),
    ),
};
