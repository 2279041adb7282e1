export { AuthLayout as default } from "@/root/auth-layout";
