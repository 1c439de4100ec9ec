.image-thumbnail {
  max-width: 12rem;
  max-height: 8rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
}
