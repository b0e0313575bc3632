export function ErrorNotice({ error }: { error: Error | null }) {
  return (
    error && (
      <p className="notice" data-tone="bad" role="alert">
        {error.message}
      </p>
    )
  );
}
