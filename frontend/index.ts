import './src/shell/start';
// A background launch draws no screen, so its task has to be defined here.
import './src/shell/backgroundSync';
