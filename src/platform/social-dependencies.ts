/** Sign-in, the server connection and the devices that friends and chat use. */
export interface SocialDependencies {}
