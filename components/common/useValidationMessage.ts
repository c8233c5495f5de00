import { useTranslation } from "react-i18next";

/** Returns a function that translates an error whose `message` is a key of the validation namespace. */
export function useValidationMessage(): (error: { message?: string } | undefined) => string | undefined {
  const { t } = useTranslation("validation");
  return (error) => (error?.message ? t(error.message, { defaultValue: error.message }) : undefined);
}
