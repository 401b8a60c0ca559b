export type ExchangeService = object;
