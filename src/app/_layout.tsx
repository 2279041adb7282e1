export { FailureScreen as ErrorBoundary } from "@/root/failure-screen";
export { RootLayout as default } from "@/root/root-layout";
