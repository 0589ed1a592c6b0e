/** Screen time, the health store and the watch. */
export interface ActivityDependencies {}
