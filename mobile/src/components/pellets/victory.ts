export { VictoryBar } from 'victory-native';
