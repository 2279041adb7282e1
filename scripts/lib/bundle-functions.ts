import { build } from "esbuild";

/** Bundles `entryPoint` with the domain code into `sourceDirectory`/lib, where Firebase loads it. */
export async function bundleFunctions(entryPoint: string, sourceDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: `${sourceDirectory}/lib/index.js`,
    bundle: true,
    platform: "node",
    target: "node24",
    external: ["firebase-admin", "firebase-functions"],
    logLevel: "warning",
  });
}
