// How the community's kinds of things are named and pictured.

export const CHALLENGE_LOOKS = {
  selfie: {
    label: 'Selfie',
    icon: 'camera-outline',
    hint: 'Take a selfie and draw over it. The photo is left out of what you publish.',
  },
  finish: {
    label: 'Finish',
    icon: 'extension-puzzle-outline',
    hint: "Start from the layers of the creator's drawing, and finish it your way.",
  },
  tracing: {
    label: 'Tracing',
    icon: 'copy-outline',
    hint: 'Trace over a picture. The picture is left out of what you publish.',
  },
  inspiration: {
    label: 'Inspiration',
    icon: 'bulb-outline',
    hint: 'Draw with a photo or a prompt in view.',
  },
  free: { label: 'Free', icon: 'brush-outline', hint: 'Start from a blank canvas.' },
};

export const VISIBILITY_LOOKS = {
  public: { label: 'Public', icon: 'earth-outline', hint: 'Everyone can see it and find it.' },
  friends: { label: 'Friends', icon: 'people-outline', hint: 'Only your friends can see it.' },
  private: { label: 'Private', icon: 'lock-closed-outline', hint: 'Only you can see it.' },
};

export const HIDDEN_LOOK = {
  label: 'Hidden by a moderator',
  icon: 'eye-off-outline',
  hint: VISIBILITY_LOOKS.private.hint,
};
