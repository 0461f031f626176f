import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const newId = () => randomUUID();
export const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
