{{/* Each part takes the result of `field`; see field.go. */}}

{{define "input"}}
<div class="field">
  {{template "fieldLabel" .}}
  <input type="{{.Type}}" {{template "fieldAttributes" .}}
    {{- if and (ne .Type "password") (ne .Type "file")}} value="{{.Value}}"{{end}}
    {{- with .InputMode}} inputmode="{{.}}"{{end}} autocomplete="{{or .Autocomplete "off"}}"
    {{- with .Accept}} accept="{{.}}"{{end}}
    {{- with .MaxBytes}} data-max-bytes="{{.}}" data-too-large="{{t "problem.body_too_large"}}"{{end}}>
  {{template "fieldNotes" .}}
</div>
{{end}}

{{define "textarea"}}
<div class="field">
  {{template "fieldLabel" .}}
  <textarea rows="{{or .RowCount 4}}" {{template "fieldAttributes" .}}>{{.Value}}</textarea>
  {{template "fieldNotes" .}}
</div>
{{end}}

{{define "select"}}
<div class="field">
  {{template "fieldLabel" .}}
  <select {{template "fieldAttributes" .}}>
    {{range .Options}}<option value="{{.Value}}"{{if eq .Value $.Value}} selected{{end}}>{{.Label}}</option>{{end}}
  </select>
  {{template "fieldNotes" .}}
</div>
{{end}}

{{define "radios"}}
<fieldset class="field" aria-describedby="{{.ID}}-notes">
  <legend>{{.Label}}</legend>
  {{range .Options}}
  <label class="choice">
    <input type="radio" name="{{$.Name}}" value="{{.Value}}"{{if eq .Value $.Value}} checked{{end}}{{if $.IsRequired}} required{{end}}>
    <span>{{.Label}}</span>
  </label>
  {{end}}
  {{template "fieldNotes" .}}
</fieldset>
{{end}}

{{/* The hidden input tells an unticked box from a field that was not submitted. */}}
{{define "checkbox"}}
<div class="field">
  <label class="choice">
    <input type="checkbox" value="true" {{template "fieldAttributes" .}}{{if eq .Value "true"}} checked{{end}}>
    <span>{{.Label}}</span>
  </label>
  <input type="hidden" name="{{.Name}}" value="false">
  {{template "fieldNotes" .}}
</div>
{{end}}

{{/* Japanese and English side by side; text areas when `rows` is set. */}}
{{define "localized"}}
<fieldset class="field">
  <legend>{{.Label}}</legend>
  <div class="field-pair">
    <label><small>{{t "common.japanese"}}</small>{{template "localizedControl" .ForLanguage "ja"}}</label>
    <label><small>{{t "common.english"}}</small>{{template "localizedControl" .ForLanguage "en"}}</label>
  </div>
  {{template "fieldNotes" .}}
</fieldset>
{{end}}

{{define "localizedControl"}}
{{if .RowCount}}<textarea id="{{.ID}}" name="{{.Name}}" rows="{{.RowCount}}"{{if .Error}} aria-invalid="true"{{end}}>{{.Value}}</textarea>
{{else}}<input type="text" id="{{.ID}}" name="{{.Name}}" value="{{.Value}}" autocomplete="off"{{if .Error}} aria-invalid="true"{{end}}>{{end}}
{{end}}

{{define "fieldLabel"}}<label for="{{.ID}}">{{.Label}}</label>{{end}}

{{define "fieldAttributes" -}}
id="{{.ID}}" name="{{.Name}}" aria-describedby="{{.ID}}-notes"
{{- if .IsRequired}} required{{end}}{{if .HasFocus}} autofocus{{end}}{{if .Error}} aria-invalid="true"{{end}}
{{- end}}

{{define "fieldNotes" -}}
<div id="{{.ID}}-notes" class="field-notes">
  {{- with .Error}}<p class="field-error">{{icon "circle-alert"}}<span>{{.}}</span></p>{{end}}
  {{- with .Hint}}<p>{{.}}</p>{{end -}}
</div>
{{- end}}
