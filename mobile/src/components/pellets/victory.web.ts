// victory-native's browser twin. The bar alone is a fraction of the whole library.
export { VictoryBar } from 'victory-bar';
