const keyOf = (name: string) => `keychain.${name}`;

export const readSecret = async (name: string) =>
  localStorage.getItem(keyOf(name)) ?? undefined;

export const writeSecret = async (name: string, text: string) =>
  localStorage.setItem(keyOf(name), text);

export const eraseSecret = async (name: string) =>
  localStorage.removeItem(keyOf(name));
