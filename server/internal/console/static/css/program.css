.checklist {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(13rem, 1fr));
  gap: 0.75rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
.checklist a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  height: 100%;
  padding: 0.625rem;
  border: 1px solid var(--border);
  border-radius: 0.875rem;
  color: inherit;
  text-decoration: none;
}
.checklist a:hover {
  border-color: var(--primary);
}
.checklist-number::before {
  content: counter(list-item);
  font-weight: 600;
}

.terms-version summary {
  padding: 0.75rem 0;
}
.terms-version summary::-webkit-details-marker {
  display: none;
}
.terms-version[open] summary .icon {
  rotate: 90deg;
}
.terms-version .field-pair {
  padding-bottom: 1rem;
}
