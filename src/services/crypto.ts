export type { CryptoProvider as Crypto } from '../domain/transfer/crypto-provider';
