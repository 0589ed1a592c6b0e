/** One choice of a segmented control, chip group or option sheet. */
export interface Option<Value> {
  value: Value
  label: string
}
