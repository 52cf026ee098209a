export function QuestionCatalogScreen() {
  return null;
}
