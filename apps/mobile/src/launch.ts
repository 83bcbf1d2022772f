// A phone holds every screen in one bundle, so it has nothing to prepare.
import 'expo-router/entry';
