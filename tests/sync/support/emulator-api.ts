import { readFile } from "node:fs/promises";

import { TEST_ENDPOINTS } from "../../../scripts/lib/endpoints";

const { host, ports, projectId } = TEST_ENDPOINTS;
const PROJECT_URL = `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}`;

async function sendRequest(url: string, options?: RequestInit) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  return response.json();
}

/** Runs `writeDocuments` without Cloud Functions triggers, which bulk writes would queue for minutes. */
export async function runWithoutTriggers(writeDocuments: () => Promise<unknown>) {
  const switchTriggers = (action) =>
    sendRequest(`http://${host}:${ports.hub}/functions/${action}BackgroundTriggers`, {
      method: "PUT",
    });
  await switchTriggers("disable");
  await writeDocuments().finally(() => switchTriggers("enable"));
}

/** Returns the composite indexes that the queries so far would need in production. */
export async function listNeededIndexes() {
  const database = `projects/${projectId}/databases/(default)`;
  const { reports } = await sendRequest(`${PROJECT_URL}:indexUsage?database=${database}`);
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.split("/").at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
  }));
}

/** Loads the rules again, which empties their coverage report. */
export async function resetRuleCoverage() {
  const files = [{ content: await readFile("firestore.rules", "utf8") }];
  const body = JSON.stringify({ rules: { files } });
  await sendRequest(`${PROJECT_URL}:securityRules`, { method: "PUT", body });
}

/** Returns how often the rules have evaluated a lookup of each document, by its path. */
export async function countRuleLookups() {
  const countsByPath = new Map<string, number>();
  const visitExpression = ({ values = [], children = [] }) => {
    for (const { value, count } of values) {
      const segments = value.pathValue?.segments.slice(3);
      const path = segments?.map(({ simple }) => simple).join("/");
      if (path) countsByPath.set(path, (countsByPath.get(path) ?? 0) + count);
    }
    children.forEach(visitExpression);
  };
  (await sendRequest(`${PROJECT_URL}:ruleCoverage`)).report?.forEach(visitExpression);
  return countsByPath;
}
