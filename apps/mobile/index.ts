import 'expo-router/entry';
import '@/platform/first-screen';
