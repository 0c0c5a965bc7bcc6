// The community's routes, and the button at the right of each tab's header.
export const communityRoutes = [];

export const renderHeaderAvatar = () => null;
