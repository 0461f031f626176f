import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const newId = () => randomUUID();
export const fingerprint = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
