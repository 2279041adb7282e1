export { AboutScreen as default } from "@/features/help/screens/about-screen";
