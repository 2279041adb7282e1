import "@/styles/unistyles";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence } from "firebase/auth";

import { registerApp } from "@/root/register-app";
import { createPhoneServices } from "@/services/create-phone-services";
import { createFirebaseClient } from "@/services/firebase/firebase-client";
import { readFirebaseOptions } from "@/services/firebase/firebase-options";

const firebase = createFirebaseClient(
  readFirebaseOptions(),
  getReactNativePersistence(AsyncStorage),
);
registerApp(createPhoneServices(firebase));
