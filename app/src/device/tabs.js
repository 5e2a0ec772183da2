// A phone runs one copy of the app and has no tab to close. The web twin does the work.
const stopListening = () => {};

export const onOtherTabChange = () => stopListening;
export const warnBeforeTabCloses = () => stopListening;
export const onBrowserConnectionChange = () => stopListening;
export const inOneTab = (name, task) => task();
