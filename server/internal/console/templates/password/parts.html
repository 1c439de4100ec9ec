{{define "newPasswordFields"}}
{{template "input" field .Form "password" "password.new" | type "password" | autocomplete "new-password" | required | hint (t "password.hint")}}
{{template "input" field .Form "confirmation" "password.confirmation" | type "password" | autocomplete "new-password" | required}}
{{end}}
