import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls an outside host to learn whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
