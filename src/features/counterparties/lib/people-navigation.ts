import { router } from "expo-router";

export function openPerson(payee: string): void {
  router.navigate({ pathname: "/person", params: { payee } });
}
