-- When this changes, each phone uploads again the step counts that it has already sent.
ALTER TABLE municipalities ADD COLUMN step_resend_requested_at timestamptz;
