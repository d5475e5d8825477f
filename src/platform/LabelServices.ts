export interface LabelServices {}
