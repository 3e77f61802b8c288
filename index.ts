import "@/startup/backgroundTask";
import "expo-router/entry";
