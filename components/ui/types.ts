export interface LabelledAction {
  label: string;
  onPress(): void;
}
