{{/* Takes the form. A USB scanner types the member card's digits and presses Enter. */}}
{{define "participantNumberInput"}}
<div data-scanner-input>
  {{template "input" field . "participantNumber" "participantNumber.label" | inputMode "numeric" | required | autofocus | hint (t "participantNumber.hint")}}
</div>
{{end}}
