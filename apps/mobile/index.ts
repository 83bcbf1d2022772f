import './src/launch';
