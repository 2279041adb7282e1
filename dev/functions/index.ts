import { createFunctions } from "../../functions/src/create-functions";
import { createDependencies } from "../../functions/src/dependencies";
import { fakeReceiptVerifier } from "./fake-receipt-verifier";

module.exports = createFunctions(createDependencies(fakeReceiptVerifier));
