import {configure} from '@testing-library/react-native';

// A limit for slow machines, not a measure of speed.
configure({asyncUtilTimeout: 20_000});

// React Navigation imports a deprecated API. Its transitions and FlatList's batches end on timers that no test controls.
const IGNORED_MESSAGES = {
  warn: /^InteractionManager has been deprecated/,
  error: /not wrapped in act[^]* (StackView|BottomTabView|CardStack|VirtualizedList)$/,
};

for (const [level, pattern] of Object.entries(IGNORED_MESSAGES)) {
  const writeMessage = console[level];
  console[level] = (...values) => !pattern.test(values.slice(0, 2).map(String).join(' ')) && writeMessage(...values);
}
