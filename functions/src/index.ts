import { createFunctions } from "./create-functions";
import { createDependencies } from "./dependencies";
import { refusingReceiptVerifier } from "./earnings/receipt-verifier";

module.exports = createFunctions(createDependencies(refusingReceiptVerifier));
