export function ExamHomeScreen() {
  return null;
}
