const listeners = new Set();
const overrides = {};

const getState = () => ({ isOnline: navigator.onLine, isWifi: true, ...overrides });
const notifyListeners = () => listeners.forEach((onChange) => onChange(getState()));

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);

export const network = {
  subscribe(onChange) {
    listeners.add(onChange);
    onChange(getState());
    return () => listeners.delete(onChange);
  },
  /** Reports `state`, such as `{ isWifi: false }`, in place of what the browser knows. */
  overrideState(state) {
    Object.assign(overrides, state);
    notifyListeners();
  },
};
