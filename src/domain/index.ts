export { computeLedger } from "./ledger/compute-ledger";
export { parseAmount } from "./parse-amount";
export { computeEffectiveRate } from "./payoff/true-cost";
