// expo-crypto would add its hash and AES code to the entry bundle.
export const createUuid = (): string => crypto.randomUUID();
