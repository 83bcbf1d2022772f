import './src/launch';
import 'expo-router/entry';
