export interface StudyRouteParams {
  Study: undefined
  StudyTimer: undefined
}
