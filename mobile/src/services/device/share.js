import Share from 'react-native-share';

export const share = {
  text: ({ title, message }) => Share.open({ title, subject: title, message, failOnCancel: false }),
};
